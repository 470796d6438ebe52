"""Derives the stored keys by which brands are searched and identified."""

import re
import unicodedata
from urllib.parse import urlsplit

# Letters and punctuation that Unicode decomposition leaves unchanged.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe", "’": "'", "‘": "'"}
    # U+0300 to U+036F are the combining accents. Japanese voicing marks lie outside and remain.
    | dict.fromkeys(map(chr, range(0x0300, 0x0370)), "")
)


def normalize_search_text(text: str) -> str:
    """Remove case, accents and repeated whitespace from `text`."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return " ".join(decomposed.translate(CHARACTER_REPLACEMENTS).split())


def build_search_pattern(search_text: str) -> str:
    """Return the LIKE pattern for names that contain `search_text`, with wildcards escaped."""
    escaped_text = re.sub(r"[%_\\]", r"\\\g<0>", normalize_search_text(search_text))
    return f"%{escaped_text}%"


def get_website_key(website: str) -> str:
    """Reduce the absolute URL `website` to its host, without `www.`, and its path."""
    parts = urlsplit(website)
    return parts.netloc.lower().removeprefix("www.") + parts.path.rstrip("/")
