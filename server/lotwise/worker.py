"""The Celery entry point: `celery -A lotwise.worker worker --beat`."""

from celery.schedules import crontab

from lotwise.core.database import Database
from lotwise.core.settings import Settings, load_settings
from lotwise.notifications.expo import ExpoPushClient
from lotwise.notifications.publisher import RedisPublisher, get_broker_ssl_options
from lotwise.notifications.worker_context import WorkerApp, WorkerContext

TASK_PACKAGES = ["lotwise.alerts", "lotwise.notifications", "lotwise.orders", "lotwise.retention"]

# Each job is safe to repeat and to run twice at once.
JOB_SCHEDULES = {
    "notifications.sweep_outbox": 10,
    "notifications.read_push_receipts": crontab(minute="*/5"),
    "alerts.check_expiry": crontab(minute="*/15"),
    "retention.delete_expired_rows": crontab(minute="40"),
}


def create_worker_app(settings: Settings) -> WorkerApp:
    worker_app = WorkerApp("lotwise", broker=settings.redis_url)
    worker_app.conf.update(
        beat_schedule={
            task_name: {"task": task_name, "schedule": schedule, "options": {"expires": 600}}
            for task_name, schedule in JOB_SCHEDULES.items()
        },
        # The default scheduler writes a state file, which jobs this frequent do not need.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_use_ssl=get_broker_ssl_options(settings.redis_url),
        task_ignore_result=True,
    )
    worker_app.autodiscover_tasks(TASK_PACKAGES)

    # These connect on first use, so the forked worker processes share no connection.
    access_token = settings.expo_access_token
    worker_app.context = WorkerContext(
        settings=settings,
        database=Database(
            settings.database_url, session_info={"publisher": RedisPublisher(settings.redis_url)}
        ),
        push_client=ExpoPushClient(
            send_url=settings.expo_push_url,
            access_token=access_token.get_secret_value() if access_token else None,
        ),
    )
    return worker_app


app = create_worker_app(load_settings(Settings))
