from collections.abc import Callable
from threading import BoundedSemaphore
from typing import TypeVar

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from gevent import get_hub

ResultT = TypeVar("ResultT")

# OWASP's Argon2id parameters. Two hashes at once keep a worker's extra memory under 40 MB.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_hash_semaphore = BoundedSemaphore(2)


def _run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Keep the hash off the event loop, where it would block every other request."""
    with _hash_semaphore:
        return get_hub().threadpool.apply(function)


def hash_password(password: str) -> str:
    return _run_in_thread(lambda: _hasher.hash(password))


def is_password_correct(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Takes as long as a comparison, so the response time does not reveal a missing account.
        hash_password(password)
        return False

    def compare_password() -> bool:
        try:
            return _hasher.verify(password_hash, password)
        except VerifyMismatchError:
            return False

    return _run_in_thread(compare_password)
