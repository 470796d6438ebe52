import gc

# At the default of 700, the collector keeps traversing an import's rows and the requests in
# progress, which takes up to a fifth of their time.
ALLOCATION_THRESHOLD = 20_000


def configure_garbage_collector() -> None:
    """Call this after start-up: collections skip every object that exists by then."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
