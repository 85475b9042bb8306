"""Rules for the sequence of layouts between the title and the closing slide."""

from statistics import mode

from deckbeam.schemas import Layout, Length

_MAX_RUN_LENGTHS = {Layout.BULLETS: 2, Layout.PHOTO_SPLIT: 2, Layout.BIG_STAT: 1, Layout.QUOTE: 1}


def get_required_layouts(length: Length) -> list[Layout]:
    return [] if length is Length.SHORT else [Layout.BIG_STAT, Layout.QUOTE]


def repair_body_layouts(layouts: list[Layout], length: Length) -> list[Layout]:
    """Return `layouts` with body layouts only, no long run of one, and each required layout."""
    body_layouts = [layout if layout in _MAX_RUN_LENGTHS else Layout.BULLETS for layout in layouts]
    for required_layout in get_required_layouts(length):
        if required_layout not in body_layouts:
            indexes = find_most_common_indexes(body_layouts)
            body_layouts[indexes[len(indexes) // 2]] = required_layout
    return _split_long_runs(body_layouts)


def find_most_common_indexes(layouts: list[Layout]) -> list[int]:
    most_common_layout = mode(layouts)
    return [index for index, layout in enumerate(layouts) if layout is most_common_layout]


def _split_long_runs(layouts: list[Layout]) -> list[Layout]:
    varied_layouts: list[Layout] = []
    for layout in layouts:
        max_run_length = _MAX_RUN_LENGTHS[layout]
        if varied_layouts[-max_run_length:] != [layout] * max_run_length:
            varied_layouts.append(layout)
        else:
            # Both replacements hold points, which suit any heading and need no invented fact.
            varied_layouts.append(
                Layout.PHOTO_SPLIT if layout is Layout.BULLETS else Layout.BULLETS
            )
    return varied_layouts
