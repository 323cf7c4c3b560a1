from datetime import timedelta

from ranzen.context import ServiceContext
from ranzen.jobs import define_job
from ranzen.mail.delivery import deliver_mail

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=20))


@define_job()
def send_mail(
    context: ServiceContext, recipient: str, subject: str, text: str, failure_count: int = 0
) -> None:
    try:
        deliver_mail(context.settings, recipient, subject, text)
    except OSError:
        if failure_count == len(RETRY_DELAYS):
            raise
        delay = RETRY_DELAYS[failure_count]
        send_mail.enqueue_delayed(context, delay, recipient, subject, text, failure_count + 1)
