"""Converts between a cell's text and the value that it stands for."""

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
FORMULA_ERRORS = {"#N/A", "#REF!", "#NAME?", "#VALUE!", "#DIV/0!", "#NUM!", "#NULL!", "#ERROR!"}
ZERO_WIDTH_CHARACTERS = "\u200b\ufeff"
MAX_QUOTED_LENGTH = 60

# A row's number, as a spreadsheet program shows it, and its cells.
NumberedRow = tuple[int, list[str]]


def requires_escaping(text: str) -> bool:
    # Apostrophes are skipped, so that a value such as "'=x" survives an export and an import.
    content = text.lstrip("'")
    return content.startswith(FORMULA_PREFIXES) or content in FORMULA_ERRORS


def escape_formula(text: str) -> str:
    """Prefix an apostrophe where a spreadsheet program would evaluate `text`."""
    return f"'{text}" if requires_escaping(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and requires_escaping(text) else text


def clean_text(text: str) -> str:
    """Remove padding, and convert line endings to LF and no-break spaces to spaces."""
    trimmed = text.strip().strip(ZERO_WIDTH_CHARACTERS).strip()
    return trimmed.replace("\r\n", "\n").replace("\r", "\n").replace("\u00a0", " ")


def quote_text(text: str) -> str:
    """Format `text` for a one-line message."""
    line = " ".join(text.split())
    return f"“{line[:MAX_QUOTED_LENGTH]}…”" if len(line) > MAX_QUOTED_LENGTH else f"“{line}”"
