import os
import signal
import socket
import subprocess
from collections.abc import Mapping, Sequence
from contextlib import suppress
from pathlib import Path

from dev.deployment.waiting import wait_until
from speakbound.config import SERVER_DIRECTORY

HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


class ServerProcess:
    """A restartable command. It has its own process group, so signals also reach its children."""

    def __init__(
        self,
        command: Sequence[str],
        environment: Mapping[str, str],
        log_path: Path,
        ready_text: str,
    ) -> None:
        self._command = command
        self._environment = environment
        self._log_path = log_path
        self._ready_text = ready_text
        self._process: subprocess.Popen[bytes] | None = None
        self._log_offset = 0

    def start(self) -> None:
        """Start the command unless it is running. `wait_until_ready` completes the start."""
        if self._process:
            return
        with self._log_path.open("ab") as log_file:
            self._log_offset = log_file.tell()
            self._process = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        wait_until(self._is_ready, f"{self._log_path} contains {self._ready_text!r}")

    def send_signal(self, signal_number: signal.Signals) -> None:
        os.killpg(self._get_process().pid, signal_number)

    def kill(self) -> None:
        if self._process:
            with suppress(ProcessLookupError):
                self.send_signal(signal.SIGKILL)
            self._process.wait()
            self._process = None

    def terminate(self) -> int:
        """Shut down gracefully, and return `ru_maxrss` of the largest process in the group."""
        process = self._get_process()
        process.terminate()
        _, _, usage = os.wait4(process.pid, 0)
        self.kill()
        return usage.ru_maxrss

    def verify_running(self) -> None:
        if (exit_code := self._get_process().poll()) is not None:
            raise RuntimeError(f"{self._command} has exit_code={exit_code}:\n{self._read_log()}")

    def _is_ready(self) -> bool:
        self.verify_running()
        return self._ready_text in self._read_log()

    def _read_log(self) -> str:
        return self._log_path.read_bytes()[self._log_offset :].decode(errors="replace")

    def _get_process(self) -> subprocess.Popen[bytes]:
        if self._process is None:
            raise RuntimeError(f"{self._command} has not been started")
        return self._process
