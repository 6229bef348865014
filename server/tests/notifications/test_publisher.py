import ssl

from celery import Celery

from lotwise.notifications.publisher import get_broker_ssl_options


def test_certificate_of_a_tls_broker_is_verified():
    redis_url = "rediss://127.0.0.1:6380/0"
    celery_app = Celery(broker=redis_url, set_as_current=False)

    celery_app.conf.broker_use_ssl = get_broker_ssl_options(redis_url)

    assert celery_app.connection_for_write().ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
