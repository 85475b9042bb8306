"""A scriptable HTTP server on the loopback interface, for tests and benchmarks."""

import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread


@dataclass(frozen=True)
class MockRequest:
    path: str
    headers: Message
    body: bytes


@dataclass(frozen=True)
class MockResponse:
    # Serialized as JSON, unless it is bytes.
    body: object
    status_code: int = 200
    headers: dict[str, str] = field(default_factory=dict)
    delay_seconds: float = 0


# Returning None closes the connection without a response.
RequestHandler = Callable[[MockRequest], MockResponse | None]


class LoopbackServer(ThreadingHTTPServer):
    request_queue_size = 1024

    def __init__(self, build_response: RequestHandler) -> None:
        super().__init__(("127.0.0.1", 0), _ConnectionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.build_response = build_response
        self.requests: list[MockRequest] = []
        # The requests whose client disconnected during delay_seconds.
        self.aborted_requests: list[MockRequest] = []


@contextmanager
def run_loopback_server(build_response: RequestHandler) -> Iterator[LoopbackServer]:
    with LoopbackServer(build_response) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()


class _ConnectionHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True
    server: LoopbackServer

    def handle(self) -> None:
        with suppress(ConnectionError):
            super().handle()

    def do_GET(self) -> None:
        self.do_POST()

    def do_POST(self) -> None:
        content_length = int(self.headers.get("Content-Length", 0))
        request = MockRequest(self.path, self.headers, self.rfile.read(content_length))
        if len(request.body) < content_length:
            return
        self.server.requests.append(request)
        response = self.server.build_response(request)
        if response is None:
            self.close_connection = True
        elif response.delay_seconds and self._wait_for_disconnect(response.delay_seconds):
            self.server.aborted_requests.append(request)
        else:
            self._write_response(response)

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Disable the access log."""

    def _wait_for_disconnect(self, timeout_seconds: float) -> bool:
        self.connection.settimeout(timeout_seconds)
        try:
            return not self.connection.recv(1)
        except TimeoutError:
            return False
        finally:
            self.connection.settimeout(None)

    def _write_response(self, response: MockResponse) -> None:
        body = response.body
        content = body if isinstance(body, bytes) else json.dumps(body).encode()
        self.send_response(response.status_code)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(content)))
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(content)
