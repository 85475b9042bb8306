import json
from collections import defaultdict

from dev.loopback_server import MockResponse
from dev.samples import build_sample_output, parse_prompt_data

OUTLINE = "outline"
HANGING_RESPONSE = MockResponse({}, delay_seconds=300)
DROPPED_CONNECTION = None


def build_completion(content, finish_reason="stop", **message_fields):
    """Build a chat completion. A dict `content` is serialized as the model's JSON output."""
    content = json.dumps(content) if isinstance(content, dict) else content
    choice = {"message": {"content": content, **message_fields}, "finish_reason": finish_reason}
    usage = {"prompt_tokens": 100, "completion_tokens": 10}
    return MockResponse({"choices": [choice], "usage": usage})


def build_error(status_code, message="Request failed", code=None):
    return MockResponse({"error": {"message": message, "code": code}}, status_code)


def build_outline(layout_names):
    slides = [
        {"section": None, "layout": layout, "heading": f"This is claim {index}"}
        for index, layout in enumerate(layout_names.split())
    ]
    return {"decision": "write", "slides": slides}


def build_slide(**fields):
    return {"points": ["One", "Two", "Three"], "speakerNotes": "Here is why.", **fields}


class ScriptedModel:
    """Answers each call, keyed by OUTLINE or a slide position, from its script or sample text."""

    def __init__(self):
        self.request_bodies = defaultdict(list)
        # Returns an error response for a request body that this server does not support.
        self.find_rejection = lambda body: None
        self._scripts = defaultdict(list)

    def enqueue_responses(self, call_key, *responses):
        self._scripts[call_key].extend(responses)

    def get_call_counts(self):
        return {call_key: len(bodies) for call_key, bodies in self.request_bodies.items()}

    def get_messages(self, call_key):
        return [message["content"] for message in self.request_bodies[call_key][-1]["messages"]]

    def build_response(self, request):
        body = json.loads(request.body)
        data = parse_prompt_data(body["messages"][-1]["content"])
        call_key = OUTLINE if data.slide_number is None else data.slide_number - 1
        self.request_bodies[call_key].append(body)
        if self._scripts[call_key]:
            return self._scripts[call_key].pop(0)
        return self.find_rejection(body) or build_completion(build_sample_output(data))
