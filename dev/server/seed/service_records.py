from dev.server.seed.demo import Demo


def seed_service_records(demo: Demo) -> None:
    pass
