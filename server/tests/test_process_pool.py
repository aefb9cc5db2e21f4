import os
import signal
import subprocess
import sys
from multiprocessing import active_children

import pytest

from dev.cluster import SERVER_DIRECTORY
from loadstamp.process_pool import ProcessPool

EXIT_TIMEOUT_S = 60
KILLED_PARENT_SCRIPT = """
import asyncio, os, signal
from loadstamp.process_pool import ProcessPool

pool = ProcessPool(1)
print(asyncio.run(pool.run_function(abs, -1)), flush=True)
os.kill(os.getpid(), signal.SIGKILL)
"""


def run_script(script):
    """Return the output, which ends only when every process that shares it has exited."""
    command = [sys.executable, "-c", script]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, timeout=EXIT_TIMEOUT_S
    ).stdout


async def test_pool_recovers_from_a_dead_process():
    pool = ProcessPool(1)
    other_processes = set(active_children())
    await pool.run_function(abs, -1)
    (process,) = set(active_children()) - other_processes
    os.kill(process.pid, signal.SIGKILL)

    result = await pool.run_function(abs, -2)
    pool.close()

    assert result == 2


def test_child_exits_when_its_parent_is_killed():
    assert run_script(KILLED_PARENT_SCRIPT) == "1\n"


@pytest.mark.parametrize("module", ["main", "worker", "pdf", "tickets.photo_encoding"])
def test_module_that_a_child_imports_leaves_out_the_app(module):
    script = f"import sys, loadstamp.{module}; print('sqlalchemy' in sys.modules)"

    assert run_script(script) == "False\n"
