"""Password hashing. bcrypt_sha256 digests the password first, because bcrypt reads 72 bytes."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

password_context = CryptContext(schemes=["bcrypt_sha256"])

# One hash at a time: a burst of sign-ins occupies one core of a server process, not all of them.
hashing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hashing")


def normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return str(password_context.hash(normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash None, it returns False after the same time as a real comparison."""
    return bool(password_context.verify(normalize_password(password), password_hash))


async def hash_password_in_thread(password: str) -> str:
    return await asyncio.wrap_future(hashing_executor.submit(hash_password, password))


async def verify_password_in_thread(password: str, password_hash: str | None) -> bool:
    future = hashing_executor.submit(verify_password, password, password_hash)
    return await asyncio.wrap_future(future)
