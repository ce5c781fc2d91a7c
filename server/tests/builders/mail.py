import re

from haulbook.mail.tasks import send_pending_mail


class RecordingSender:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)


def deliver_mail(resources):
    """Run the mail job and return the messages that this run sent."""
    resources.mail_sender.messages.clear()
    send_pending_mail(resources)
    return list(resources.mail_sender.messages)


def get_one_time_password(message):
    return re.search(r"One-time password: (\S+)", message.body)[1]


def request_reset_code(client, email):
    assert client.post("/auth/password-reset", json={"email": email}).status_code == 204
    [message] = deliver_mail(client.app.state.resources)
    return re.search(r"Code: (\d+)", message.body)[1]
