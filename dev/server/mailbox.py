import click

from haulbook.mail.sender import Message


class Mailbox:
    """A mail sender that prints each message and keeps it in memory."""

    def __init__(self) -> None:
        self.messages: list[Message] = []

    def send_message(self, message: Message) -> None:
        self.messages.append(message)
        click.echo(f"\nTo: {message.recipient}\nSubject: {message.subject}\n\n{message.body}")
