def test_health_is_200_when_all_services_work(client):
    assert client.get("/health").status_code == 200


def test_health_names_an_unavailable_service(client, virus_scanner):
    virus_scanner.is_available = False

    response = client.get("/health")

    assert (response.status_code, response.json["details"]) == (503, {"services": ["virusScanner"]})


def test_liveness_ignores_backing_services(client, virus_scanner):
    virus_scanner.is_available = False

    assert client.get("/health/live").status_code == 200
