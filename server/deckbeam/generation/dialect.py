"""The request parameters on which OpenAI-compatible servers differ."""

import re
from dataclasses import dataclass, replace
from typing import Self

from deckbeam.generation.text_model import Prompt

_FALLBACK_TOKEN_LIMIT_PARAMETERS = {"max_tokens": "max_completion_tokens"}
_FALLBACK_RESPONSE_FORMATS = {"json_schema": "json_object"}
_RESPONSE_FORMAT_ERROR = re.compile(
    r"response.?format|schema|json.(object|mode)|structured.output", re.IGNORECASE
)


@dataclass(frozen=True)
class Dialect:
    """A combination of optional parameters. `None` omits the parameter."""

    # Servers without max_tokens reject it, whereas those without max_completion_tokens ignore it.
    token_limit_parameter: str | None = "max_tokens"
    response_format: str | None = "json_schema"

    def build_parameters(self, prompt: Prompt, max_output_tokens: int) -> dict[str, object]:
        parameters: dict[str, object] = {}
        if self.token_limit_parameter:
            parameters[self.token_limit_parameter] = max_output_tokens
        if self.response_format == "json_schema":
            json_schema = {"name": prompt.schema_name, "strict": True, "schema": prompt.schema}
            parameters["response_format"] = {"type": "json_schema", "json_schema": json_schema}
        elif self.response_format:
            parameters["response_format"] = {"type": self.response_format}
        return parameters

    def find_fallback(self, error_message: str) -> Self | None:
        """Return a dialect that avoids the parameter that `error_message` names, if any."""
        if self.token_limit_parameter and self.token_limit_parameter in error_message:
            parameter = _FALLBACK_TOKEN_LIMIT_PARAMETERS.get(self.token_limit_parameter)
            return replace(self, token_limit_parameter=parameter)
        if self.response_format and _RESPONSE_FORMAT_ERROR.search(error_message):
            response_format = _FALLBACK_RESPONSE_FORMATS.get(self.response_format)
            return replace(self, response_format=response_format)
        return None
