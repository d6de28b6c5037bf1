import asyncio

from dumpscout.osm.source import OverpassReply


class FakeSource:
    """Returns `elements`, or raises `error`, as soon as `may_reply` is set."""

    def __init__(self):
        self.elements = []
        self.error = None
        self.may_reply = asyncio.Event()
        self.may_reply.set()
        self.boxes = []

    async def fetch_elements(self, box):
        self.boxes.append(box)
        await self.may_reply.wait()
        if self.error:
            raise self.error
        return OverpassReply(candidates=self.elements)
