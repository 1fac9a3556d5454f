def collapse_whitespace(text: str) -> str:
    """Return `text` trimmed, with each run of whitespace, line breaks included, as one space."""
    return " ".join(text.split())
