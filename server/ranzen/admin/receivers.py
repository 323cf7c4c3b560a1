from ranzen.admin.virus_mail import enqueue_virus_mails
from ranzen.context import ServiceContext
from ranzen.scanning.models import ScanEvent
from ranzen.signals import scan_event_recorded
from ranzen.versions.models import ScanReason


@scan_event_recorded.connect
def report_virus(context: ServiceContext, event: ScanEvent) -> None:
    if event.reason is ScanReason.VIRUS and context.settings.mail_server:
        enqueue_virus_mails(context, event)
