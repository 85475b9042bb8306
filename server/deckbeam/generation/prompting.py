"""Builds prompts from the templates in prompts/."""

import json
from dataclasses import replace
from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined

from deckbeam.generation.layouts import get_required_layouts
from deckbeam.generation.outline import Outline, PlannedSlide
from deckbeam.generation.output_schemas import build_outline_schema, build_slide_schema
from deckbeam.generation.text_model import Prompt
from deckbeam.schemas import GenerateRequest

_TEMPLATES = Environment(
    loader=PackageLoader("deckbeam.generation", "prompts"),
    undefined=StrictUndefined,
    trim_blocks=True,
)
# Jinja's tojson filter escapes non-ASCII text and HTML characters, which models read poorly.
_TEMPLATES.filters["json"] = partial(json.dumps, ensure_ascii=False, separators=(",", ":"))


def build_outline_prompt(request: GenerateRequest) -> Prompt:
    schema = build_outline_schema(request.length.slide_count)
    return Prompt(
        system_message=_render_template(
            "outline_system",
            language=request.language,
            style=request.style,
            length=request.length,
            required_layouts=get_required_layouts(request.length),
        ),
        user_message=_render_template(
            "outline_user",
            data=_describe_request(request),
            language=request.language,
            schema=schema,
        ),
        schema_name="outline",
        schema=schema,
    )


def build_slide_prompt(request: GenerateRequest, outline: Outline, slide: PlannedSlide) -> Prompt:
    """The prompts of one deck are identical up to `slideNumber`, for prefix caching."""
    schema = build_slide_schema(slide)
    data = {
        **_describe_request(request),
        "outline": [_describe_slide(planned_slide) for planned_slide in outline],
        "slideNumber": slide.position + 1,
    }
    return Prompt(
        system_message=_render_template(
            "slide_system", language=request.language, style=request.style
        ),
        user_message=_render_template(
            "slide_user", data=data, language=request.language, schema=schema, slide=slide
        ),
        schema_name=f"{slide.layout}_slide",
        schema=schema,
    )


def build_retry_prompt(prompt: Prompt, reason: str) -> Prompt:
    correction = _render_template("retry", reason=reason)
    return replace(prompt, user_message=f"{prompt.user_message}\n\n{correction}")


def _render_template(template_name: str, **context: object) -> str:
    return _TEMPLATES.get_template(f"{template_name}.jinja").render(context)


def _describe_request(request: GenerateRequest) -> dict[str, object]:
    return {
        "topic": request.topic,
        "language": request.language,
        "slideCount": request.length.slide_count,
    }


def _describe_slide(slide: PlannedSlide) -> dict[str, object]:
    return {
        "number": slide.position + 1,
        "section": slide.section_title,
        "layout": slide.layout,
        "heading": None if slide.needs_heading else slide.heading,
    }
