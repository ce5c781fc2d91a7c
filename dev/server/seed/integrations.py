from dev.server.seed.demo import Demo


def seed_integrations(demo: Demo) -> None:
    pass
