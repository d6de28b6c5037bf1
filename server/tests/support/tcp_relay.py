"""A relay between the API and the test database, which a test can cut."""

import asyncio
import contextlib

from sqlalchemy import make_url


class TcpRelay:
    def __init__(self, database_url):
        self._target = make_url(database_url)
        self._writers = []
        self._is_cut = False
        self.database_url = None

    @contextlib.asynccontextmanager
    async def listen(self):
        async with await asyncio.start_server(self._relay_connection, "127.0.0.1") as server:
            url = self._target.set(host="127.0.0.1", port=server.sockets[0].getsockname()[1])
            self.database_url = url.render_as_string(hide_password=False)
            yield self
            self.cut()

    def cut(self):
        """Close every connection, and each new one until `restore`."""
        self._is_cut = True
        while self._writers:
            self._writers.pop().close()

    def restore(self):
        self._is_cut = False

    async def _relay_connection(self, client_reader, client_writer):
        if self._is_cut:
            client_writer.close()
            return
        server_reader, server_writer = await self._connect_to_target()
        self._writers += [client_writer, server_writer]
        await asyncio.gather(
            _copy_stream(client_reader, server_writer), _copy_stream(server_reader, client_writer)
        )

    def _connect_to_target(self):
        return asyncio.open_connection(self._target.host or "localhost", self._target.port or 5432)


async def _copy_stream(reader, writer):
    with contextlib.closing(writer), contextlib.suppress(ConnectionError):
        while data := await reader.read(65_536):
            writer.write(data)
            await writer.drain()
