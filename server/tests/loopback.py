import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_on_loopback(app, **options):
    """Serves app from the running event loop, and yields its host and port."""
    server_socket = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, **options))
    server_task = asyncio.create_task(server.serve([server_socket]))
    try:
        yield f"127.0.0.1:{server_socket.getsockname()[1]}"
    finally:
        server.should_exit = True
        await server_task
