from speakbound.config import SERVER_DIRECTORY

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/speakbound",
    "MEDIA_DIRECTORY": str(SERVER_DIRECTORY / "instance/media"),
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "development-only-secret-key-of-speakbound",
}
