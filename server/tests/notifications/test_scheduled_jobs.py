import subprocess
import sys

RUN_SCHEDULED_JOBS = """
from lotwise.worker import app

app.loader.import_default_modules()
for entry in app.conf.beat_schedule.values():
    app.tasks[entry["task"]]()
"""


def test_every_scheduled_job_is_registered_and_runs(deployment):
    deployment.create_tenant(deployment.start_api())

    result = subprocess.run(
        [sys.executable, "-c", RUN_SCHEDULED_JOBS],
        env=deployment.environment,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stderr
