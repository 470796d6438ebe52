import pytest

from dev.check_imports import list_violations


def check_source(directory, path, source):
    file = directory / "pitchfinch" / path
    file.parent.mkdir(parents=True)
    file.write_text(source)
    return list(list_violations(directory))


@pytest.mark.parametrize(
    ("path", "source"),
    [
        ("app.py", "import dev.identity"),
        ("admin/app.py", "from tests.support import factories"),
        ("brands/service.py", "from pitchfinch.pipeline.models import Stage"),
        ("brands/service.py", "from ..pipeline import models"),
        ("brands/service.py", "from pitchfinch.brands import router"),
        ("sparks/job.py", "from pitchfinch.admin.app import mount_admin"),
        ("brands/models.py", "from pitchfinch.accounts import service"),
        ("database.py", "from pitchfinch.accounts.models import User"),
    ],
)
def test_import_in_the_wrong_direction_is_reported(tmp_path, path, source):
    assert len(check_source(tmp_path, path, source)) == 1


@pytest.mark.parametrize(
    ("path", "source"),
    [
        ("pipeline/service.py", "from pitchfinch.brands.service import get_visible_brand"),
        ("accounts/router.py", "from pitchfinch.auth.dependencies import CurrentUser"),
        ("brands/models.py", "from pitchfinch.database import Base"),
    ],
)
def test_import_in_the_right_direction_is_accepted(tmp_path, path, source):
    assert check_source(tmp_path, path, source) == []
