def test_health_reports_ok_when_database_is_reachable(client):
    assert client.get("/health").json() == {"status": "ok"}
