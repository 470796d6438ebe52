from functools import partial
from typing import Annotated

import typer
from pydantic import ValidationError

from pitchfinch.command_support import exit_with_error, run_in_session
from pitchfinch.curators.accounts import save_curator
from pitchfinch.curators.schemas import NewCredentials

app = typer.Typer()


@app.command()
def create_curator(
    email: str,
    password: Annotated[
        str,
        typer.Option(
            prompt=True, hide_input=True, confirmation_prompt=True, help="Prompted for if omitted."
        ),
    ],
) -> None:
    """Create a curator account, or reset its password and sign it out everywhere."""
    try:
        credentials = NewCredentials(email=email, password=password)
    except ValidationError as error:
        lines = [f"Invalid {item['loc'][0]}: {item['msg']}" for item in error.errors()]
        exit_with_error("\n".join(lines))
    is_new = run_in_session(partial(save_curator, credentials=credentials))
    action = "Created the curator" if is_new else "Reset the password of"
    typer.echo(f"{action} {credentials.email}.")
