from dev.server.seed.demo import Demo


def seed_diary(demo: Demo) -> None:
    pass
