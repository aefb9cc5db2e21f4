import asyncio
import os
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from functools import partial
from multiprocessing import get_context, parent_process
from threading import Thread
from typing import TypeVar

InputT = TypeVar("InputT")
OutputT = TypeVar("OutputT")


def exit_with_parent() -> None:
    if parent := parent_process():
        parent.join()
        os._exit(0)


def prepare_process(initializer: Callable[[], None] | None) -> None:
    # A pool's processes would outlive a parent that is killed.
    Thread(target=exit_with_parent, daemon=True).start()
    if initializer:
        initializer()


class ProcessPool:
    """Child processes that start on demand, for work that needs the GIL or memory for long."""

    def __init__(self, process_count: int, initializer: Callable[[], None] | None = None) -> None:
        self._create_executor = partial(
            ProcessPoolExecutor,
            process_count,
            get_context("spawn"),
            prepare_process,
            (initializer,),
        )
        self._executor = self._create_executor()

    def start_process(self) -> None:
        """Start one process in the background, so that the first call does not wait for it."""
        self._executor.submit(os.getpid)

    async def run_function(self, function: Callable[[InputT], OutputT], value: InputT) -> OutputT:
        """Return `function(value)`. If a process has died, retry once in new processes."""
        executor = self._executor
        try:
            return await asyncio.wrap_future(executor.submit(function, value))
        except BrokenProcessPool:
            # A concurrent call may have replaced the executor already.
            if self._executor is executor:
                self._executor = self._create_executor()
            return await asyncio.wrap_future(self._executor.submit(function, value))

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)
