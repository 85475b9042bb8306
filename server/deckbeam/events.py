"""The events of a generation, and the bridge from their async producer to a WSGI iterator."""

import asyncio
from collections.abc import Callable, Coroutine, Generator

from deckbeam.schemas import CompleteEvent, OutlineEvent, SlideEvent

# A disconnect surfaces on the second write after it, so this also bounds cancellation latency.
_HEARTBEAT_INTERVAL_SECONDS = 0.5


class Heartbeat:
    """Marks an interval in which the producer emitted no event."""


Event = OutlineEvent | SlideEvent | CompleteEvent | Heartbeat
EventStream = Generator[Event, None, None]
EventCallback = Callable[[Event], None]


def stream_events(
    produce_events: Callable[[EventCallback], Coroutine[object, object, None]],
) -> EventStream:
    """Yield what `produce_events` emits, running it on an event loop in the calling thread.

    An exception of the producer is re-raised. Closing the generator cancels the producer.
    """
    # The server sends the response headers with the first chunk.
    yield Heartbeat()
    queue: asyncio.Queue[Event | None] = asyncio.Queue()
    with asyncio.Runner() as runner:
        task = runner.get_loop().create_task(produce_events(queue.put_nowait))
        task.add_done_callback(lambda _: queue.put_nowait(None))
        try:
            while event := runner.run(_get_next_event(queue)):
                yield event
            task.result()
        finally:
            runner.run(_cancel_task(task))


async def _get_next_event(queue: asyncio.Queue[Event | None]) -> Event | None:
    try:
        async with asyncio.timeout(_HEARTBEAT_INTERVAL_SECONDS):
            return await queue.get()
    except TimeoutError:
        return Heartbeat()


async def _cancel_task(task: asyncio.Task[None]) -> None:
    task.cancel()
    await asyncio.gather(task, return_exceptions=True)
