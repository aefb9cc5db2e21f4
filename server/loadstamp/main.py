"""The production API. `python -m loadstamp.main` serves one process on HOST and PORT."""

if __name__ == "__main__":
    # Imported here, because each child process runs this module again and needs none of the app.
    from loadstamp.production import serve_production_api

    serve_production_api()
