class InvalidFileError(ValueError):
    """An import file is truncated, malformed or of another kind. The message names the cause."""
