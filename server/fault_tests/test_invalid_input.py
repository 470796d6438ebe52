import pytest

from fault_tests.invalid_values import generate_invalid_requests
from tests.support.clients import set_session_token
from tests.support.operations import OPERATIONS, send_request


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_invalid_input_never_causes_a_server_error(
    shared_server, ai_base_url, pro_user, valid_requests, operation_id
):
    client = set_session_token(shared_server.client, pro_user)

    failed_requests = [
        request
        for request in generate_invalid_requests(valid_requests[operation_id])
        if (await send_request(client, operation_id, request)).is_server_error
    ]

    assert failed_requests == []
