#!/usr/bin/env bash
# Lints, type-checks and tests the Python code. The tests create their own databases on the PostgreSQL server at DATABASE_URL.
set -euo pipefail

cd "$(dirname "$0")/../server"
if [[ ! -x .venv/bin/python ]]; then
    echo "The server's packages are not installed. Run: poetry -C server install" >&2
    exit 1
fi
PATH="$PWD/.venv/bin:$PATH"

ruff check . ../dev
ruff format --check . ../dev
mypy
pytest --quiet
# The same API suite on the in-memory repositories, then the fake server's own tests.
PYTHONPATH=.. pytest --quiet tests/api --repository-factory dev.server.in_memory.repositories:create_in_memory_repositories
PYTHONPATH=.. pytest --quiet --import-mode importlib ../dev/server/tests
