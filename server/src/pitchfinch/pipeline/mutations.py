"""Makes pipeline edits idempotent, since a phone repeats an edit whose response was lost."""

from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.accounts.service import lock_user
from pitchfinch.errors import LimitExceededError, NotFoundError
from pitchfinch.pipeline.errors import EntryChangedError, EntryDeletedError
from pitchfinch.pipeline.models import PipelineMutation

REFUSALS = (NotFoundError, EntryChangedError, EntryDeletedError, LimitExceededError)
REFUSALS_BY_CODE = {refusal.code: refusal for refusal in REFUSALS}


async def apply_mutation_once(
    session: AsyncSession,
    *,
    user: User,
    mutation_id: str | None,
    apply_edit: Callable[[], Awaitable[None]],
) -> None:
    """Call `apply_edit`, or repeat its first outcome if `mutation_id` is already recorded.

    `apply_edit` must raise any refusal before it writes.
    """
    await lock_user(session, user=user)
    if mutation_id is None:
        await apply_edit()
        return
    if recorded := await session.get(PipelineMutation, (user.id, mutation_id)):
        if recorded.error_code:
            raise REFUSALS_BY_CODE[recorded.error_code]("This mutationId was already refused.")
        return
    mutation = PipelineMutation(user_id=user.id, mutation_id=mutation_id)
    session.add(mutation)
    try:
        await apply_edit()
    except REFUSALS as error:
        mutation.error_code = error.code
        # The request's session rolls back on an error, which would discard the record.
        await session.commit()
        raise
