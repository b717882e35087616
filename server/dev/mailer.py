import json

from redis import Redis

from speakbound.config import Config
from speakbound.errors import NotFoundError
from speakbound.serialization import JsonObject

RETENTION_SECONDS = 3600


class ConsoleMailer:
    """Prints each mail. Redis passes it from the worker to the API, where tests read it."""

    def __init__(self, config: Config) -> None:
        self._redis = Redis.from_url(config.redis_url)
        self._key_prefix = f"{config.redis_key_prefix}mail:"

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"To: {recipient}\nSubject: {subject}\n\n{body}", flush=True)
        mail = json.dumps({"subject": subject, "body": body})
        self._redis.set(self._key_prefix + recipient, mail, ex=RETENTION_SECONDS)

    def get_last_mail(self, recipient: str) -> JsonObject:
        mail = self._redis.get(self._key_prefix + recipient)
        if not isinstance(mail, bytes):
            raise NotFoundError(f"recipient={recipient} has no mail")
        return dict(json.loads(mail))
