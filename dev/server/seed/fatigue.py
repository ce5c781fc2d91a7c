from dev.server.seed.demo import Demo


def seed_fatigue(demo: Demo) -> None:
    pass
