CHUNK_BYTES = 16 * 1024


class StreamedBody:
    """A request body of `prefix` and `padding_bytes` spaces that counts what the server reads."""

    def __init__(self, padding_bytes, prefix=b""):
        self.content = prefix + b" " * padding_bytes
        self.read_bytes = 0

    async def __aiter__(self):
        while chunk := self.content[self.read_bytes : self.read_bytes + CHUNK_BYTES]:
            self.read_bytes += len(chunk)
            yield chunk
