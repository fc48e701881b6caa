import sys

import requests


def test_production_entry_offers_no_unconfigured_service(start_api_process):
    config = requests.get(f"{start_api_process().url}/api/v1/config", timeout=10).json()

    assert not any(config.values())


def test_missing_secret_key_stops_the_start(start_process, capfd):
    process = start_process([sys.executable, "-m", "floodlit.wsgi"], SECRET_KEY="")

    assert process.wait(timeout=60) != 0
    assert "secret_key" in capfd.readouterr().err
