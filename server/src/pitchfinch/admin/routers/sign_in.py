from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response

from pitchfinch.admin.forms import FormValues, parse_form
from pitchfinch.admin.rendering import redirect_to, render_form, render_page
from pitchfinch.admin.security import get_current_curator, verify_csrf_token
from pitchfinch.curators import accounts
from pitchfinch.curators.errors import InvalidCredentialsError, InvalidFieldsError, LoginLimitError
from pitchfinch.curators.schemas import Credentials
from pitchfinch.dependencies import SessionDependency

router = APIRouter()


@router.get("/login")
async def show_sign_in_form(request: Request) -> Response:
    return render_form(request, "sign_in.html", {})


@router.post("/login", dependencies=[Depends(verify_csrf_token)])
async def sign_in(
    request: Request,
    session: SessionDependency,
    values: FormValues,
    next_path: Annotated[str, Query(alias="next")] = "",
) -> Response:
    try:
        login = await accounts.create_login(session, credentials=parse_form(Credentials, values))
    except InvalidFieldsError as error:
        return render_form(request, "sign_in.html", values, error)
    except (InvalidCredentialsError, LoginLimitError) as error:
        return render_page(
            request,
            "sign_in.html",
            status_code=error.status_code,
            values=values,
            field_errors={},
            failure=str(error),
        )
    # Clearing replaces the CSRF token that was issued before sign-in.
    request.session.clear()
    request.session["login_id"] = str(login.id)
    return redirect_to(request, next_path if next_path.startswith("/admin/") else "/admin/")


@router.post("/logout", dependencies=[Depends(get_current_curator), Depends(verify_csrf_token)])
async def sign_out(request: Request, session: SessionDependency) -> Response:
    await accounts.delete_login(session, login_id=UUID(request.session["login_id"]))
    request.session.clear()
    return redirect_to(request, "/admin/login", notice="You are signed out.")
