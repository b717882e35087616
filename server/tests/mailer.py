import re
from typing import NamedTuple


class SentMail(NamedTuple):
    recipient: str
    subject: str
    body: str


class RecordingMailer:
    def __init__(self):
        self.mails = []

    def send_mail(self, recipient, subject, body):
        self.mails.append(SentMail(recipient, subject, body))

    def get_last_code(self):
        return re.search(r"\d{6}", self.mails[-1].body).group()
