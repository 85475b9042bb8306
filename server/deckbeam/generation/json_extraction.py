"""Finds the JSON in model output, since some servers treat `response_format` as a hint."""

import json
import re
from collections.abc import Iterator

# Numbers stay as they are written: the version 3.10 is not 3.1.
_JSON_DECODER = json.JSONDecoder(strict=False, parse_float=str, parse_int=str)
# Models leave the backslashes of paths and LaTeX unescaped. JSON rejects "\pi", and reads
# "\times" as a tab and "imes". The first alternative consumes an escaped backslash.
_LITERAL_BACKSLASH = re.compile(
    r"""\\\\|\\(?=[^"'/bfnrtu]|(?:beta|frac|neq|rho|rightarrow|text|theta|times)\b)"""
)


def remove_reasoning(output: str) -> str:
    """Drop an inline reasoning block. Some chat templates put its opening tag in the prompt."""
    if output.lstrip().startswith("{"):
        return output
    return output.split("</think>", maxsplit=1)[-1]


def find_json_values(answer: str) -> Iterator[object]:
    """Yield each object and array in `answer`, also inside prose, a code fence or another value."""
    text = _LITERAL_BACKSLASH.sub(r"\\\\", answer)
    for opening_bracket in re.finditer(r"[{\[]", text):
        try:
            yield _JSON_DECODER.raw_decode(text, opening_bracket.start())[0]
        except (ValueError, RecursionError):
            continue
