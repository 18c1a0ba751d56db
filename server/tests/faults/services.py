"""PostgreSQL and Redis instances that a test owns, and may stop and start."""

import os
import shutil
import subprocess
from pathlib import Path

import redis

from dev.server_process import wait_until
from tests.support.sockets import find_free_port


class PostgresInstance:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://tester@127.0.0.1:{self.port}/chimeway"
        self.program_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        # PostgreSQL refuses to run as root.
        self.user = "nobody" if os.geteuid() == 0 else None
        if self.user:
            shutil.chown(directory, self.user)
        self.run_program("initdb", "--username=tester", "--auth=trust", "--encoding=UTF8", "--no-sync")

    def run_program(self, name, *arguments):
        command = [self.program_directory / name, "--pgdata", self.directory, *arguments]
        subprocess.run(command, user=self.user, cwd=self.directory, stdout=subprocess.DEVNULL, check=True)

    def start(self):
        options = f"-p {self.port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''"
        self.run_program("pg_ctl", "start", "--log", self.directory / "log", "--options", options)

    def stop(self):
        """Stop without a checkpoint, as in a crash. The next start replays the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--mode=immediate")


class RedisInstance:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}"

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, cwd=self.directory, stdout=subprocess.DEVNULL)
        wait_until(self.is_ready, "Redis answers")

    def stop(self):
        self.process.kill()
        self.process.wait()

    def connect(self):
        return redis.Redis.from_url(self.url)

    def is_ready(self):
        try:
            with self.connect() as connection:
                return connection.ping()
        except redis.ConnectionError:
            return False
