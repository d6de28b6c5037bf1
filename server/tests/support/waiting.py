import asyncio

from dev.api_process import wait_until


async def wait_in_background_until(is_done):
    """Like `wait_until`, while the event loop keeps running."""
    await asyncio.to_thread(wait_until, is_done)
