import asyncio
from contextlib import closing, suppress

CHUNK_BYTES = 64 * 1024


class TcpProxy:
    """Forwards a free loopback port to a server, so that a test can stop only its own traffic."""

    def __init__(self, upstream_host, upstream_port):
        self.upstream_address = (upstream_host, upstream_port)
        self.port = 0
        self.tasks_by_writer = {}

    async def start_forwarding(self):
        self.server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    async def stop_forwarding(self):
        """Close the open connections and refuse new ones."""
        self.server.close()
        for writer in self.tasks_by_writer:
            writer.close()
        await asyncio.gather(*self.tasks_by_writer.values())

    async def _forward_connection(self, client_reader, client_writer):
        self.tasks_by_writer[client_writer] = asyncio.current_task()
        upstream_reader, upstream_writer = await asyncio.open_connection(*self.upstream_address)
        await asyncio.gather(
            copy_stream(client_reader, upstream_writer), copy_stream(upstream_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
