"""Checks a loopback port before and after a server starts on it."""

import os
import socket
import subprocess
import sys
import time

import httpx

from greenpin.config import SettingsError

HOST = "127.0.0.1"


def check_port_is_free(port: int) -> None:
    try:
        socket.create_server((HOST, port)).close()
    except OSError as error:
        raise SettingsError(
            f"Cannot listen on port {port}: stop the process that uses it, or set API_PORT "
            f"({os.strerror(error.errno or 0)})"
        ) from error


def wait_until_healthy(process: subprocess.Popen[bytes], port: int) -> None:
    while process.poll() is None:
        try:
            httpx.get(f"http://{HOST}:{port}/health", trust_env=False)
        except httpx.TransportError:
            time.sleep(0.1)
        else:
            return
    sys.exit(f"The server on port {port} exited with code {process.returncode}")
