"""The production worker. `python -m loadstamp.worker` runs the periodic jobs on arq."""

if __name__ == "__main__":
    # Imported here, because each child process runs this module again and needs none of the app.
    from loadstamp.scheduler import run_production_worker

    run_production_worker()
