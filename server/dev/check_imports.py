"""Fails if an import in `pitchfinch` points the wrong way.

Entry points and delivery modules import services, and services import models.
"""

import ast
import sys
from collections.abc import Iterator
from importlib.util import resolve_name
from pathlib import Path

SOURCE_DIRECTORY = Path(__file__).parents[1] / "src"

NON_PRODUCT_PACKAGES = {"dev", "tests", "fault_tests", "benchmarks"}
# Outside its delivery modules, a package may import only the packages before it.
DOMAIN_ORDER = (
    "ai",
    "jobs",
    "accounts",
    "auth",
    "entitlements",
    "brands",
    "sparks",
    "pitches",
    "pipeline",
    "spreadsheets",
    "curators",
)
DELIVERY_MODULES_IN_DOMAINS = {"router", "dependencies", "commands"}
TOP_LEVEL_DELIVERY_MODULES = {
    "admin",
    "app",
    "cli",
    "command_support",
    "dependencies",
    "error_handlers",
    "main",
    "middleware",
    "migrations",
    "models",
    "public",
    "scheduler",
}


def split_module_name(module_name: str) -> tuple[str, str]:
    """Return `("brands", "service")` for `pitchfinch.brands.service.list_brands`."""
    _, package, module, *_ = [*module_name.split("."), "", ""]
    return package, module


def is_delivery_module(module_name: str) -> bool:
    package, module = split_module_name(module_name)
    return package in TOP_LEVEL_DELIVERY_MODULES or module in DELIVERY_MODULES_IN_DOMAINS


def get_domain_rank(package: str) -> int:
    """Shared modules, such as `database`, rank below every domain."""
    return DOMAIN_ORDER.index(package) if package in DOMAIN_ORDER else -1


def find_violation(importer: str, imported: str) -> str | None:
    root_package = imported.partition(".")[0]
    if root_package in NON_PRODUCT_PACKAGES:
        return f"product code must not import {root_package}"
    if root_package != "pitchfinch" or is_delivery_module(importer):
        return None
    if is_delivery_module(imported):
        return "only delivery modules may import a delivery module"
    importer_package, importer_module = split_module_name(importer)
    imported_package, imported_module = split_module_name(imported)
    if get_domain_rank(imported_package) > get_domain_rank(importer_package):
        return f"{imported_package} comes after {importer_package} in DOMAIN_ORDER"
    if (
        importer_module == "models"
        and imported_package in DOMAIN_ORDER
        and imported_module != "models"
    ):
        return "models may import only other models and shared modules"
    return None


def list_imported_names(source: str, *, package: str) -> Iterator[str]:
    for node in ast.walk(ast.parse(source)):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            module_name = resolve_name("." * node.level + (node.module or ""), package)
            yield from (f"{module_name}.{alias.name}" for alias in node.names)


def list_violations(source_directory: Path) -> Iterator[str]:
    for path in sorted(source_directory.rglob("*.py")):
        importer = ".".join(path.relative_to(source_directory).with_suffix("").parts)
        source = path.read_text(encoding="utf-8")
        for imported in list_imported_names(source, package=importer.rpartition(".")[0]):
            if violation := find_violation(importer, imported):
                yield f"{importer} imports {imported}: {violation}"


if __name__ == "__main__":
    sys.exit("\n".join(list_violations(SOURCE_DIRECTORY)) or None)
