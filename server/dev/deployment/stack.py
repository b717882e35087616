import os
import sys
from pathlib import Path
from typing import NamedTuple

from urllib3.exceptions import HTTPError

from dev.deployment.client import HttpClient
from dev.deployment.processes import HOST, ServerProcess, find_free_port
from dev.deployment.waiting import wait_until
from speakbound.config import Environment
from speakbound.jobs import DEFAULT_QUEUE, SCORING_QUEUE


class EntryPoint(NamedTuple):
    wsgi_application: str
    celery_application: str


PRODUCTION_ENTRY = EntryPoint("speakbound.wsgi:application", "speakbound.wsgi.celery")
DEVELOPMENT_ENTRY = EntryPoint("dev.app:application", "dev.app.celery")


class ServerStack:
    """A Redis server of its own, gunicorn, Celery workers and beat. Logs go to `directory`."""

    def __init__(self, entry: EntryPoint, settings: Environment, directory: Path) -> None:
        self.api_port = find_free_port()
        redis_port = find_free_port()
        self.environment = {**os.environ, **settings, "REDIS_URL": f"redis://{HOST}:{redis_port}"}
        self._directory = directory
        self._processes: list[ServerProcess] = []
        self._celery_command = [sys.executable, "-m", "celery", f"--app={entry.celery_application}"]

        redis_options = ["--bind", HOST, "--port", str(redis_port), "--dir", str(directory)]
        self.redis = self._add_process(
            "redis", ["redis-server", *redis_options, "--save", ""], "Ready to accept"
        )
        api_options = [f"--bind={HOST}:{self.api_port}", entry.wsgi_application]
        self.api = self._add_process(
            "api", [sys.executable, "-m", "gunicorn", *api_options], "Booting worker"
        )
        beat_options = ["--loglevel=info", f"--schedule={directory / 'beat-schedule'}"]
        self.beat = self._add_process(
            "beat", [*self._celery_command, "beat", *beat_options], "beat: Starting"
        )
        self.default_worker = self.add_worker(DEFAULT_QUEUE)
        self.scoring_worker = self.add_worker(SCORING_QUEUE)

    def add_worker(self, queue: str) -> ServerProcess:
        name = f"{queue}-worker-{len(self._processes)}"
        options = [f"--queues={queue}", f"--hostname={name}", "--concurrency=1", "--loglevel=info"]
        return self._add_process(name, [*self._celery_command, "worker", *options], " ready.")

    def start_processes(self, *processes: ServerProcess) -> None:
        for process in processes:
            process.start()
        for process in processes:
            process.wait_until_ready()
        if self.api in processes:
            wait_until(self._is_api_serving, "the API answers /health")

    def create_client(self, access_token: str = "") -> HttpClient:
        return HttpClient(self.api_port, access_token)

    def close(self) -> None:
        for process in self._processes:
            process.kill()

    def _add_process(self, name: str, command: list[str], ready_text: str) -> ServerProcess:
        log_path = self._directory / f"{name}.log"
        process = ServerProcess(command, self.environment, log_path, ready_text)
        self._processes.append(process)
        return process

    def _is_api_serving(self) -> bool:
        self.api.verify_running()
        try:
            self.create_client().send_request("GET /health")
        except HTTPError:
            return False
        return True
