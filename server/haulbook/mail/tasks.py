from haulbook.core.resources import Resources


def send_pending_mail(resources: Resources) -> None:
    pass
