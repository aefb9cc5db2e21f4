async def test_assigning_more_trucks_adds_no_query(
    dispatcher, create_request, create_pairing, count_queries
):
    query_counts = set()
    for truck_count in (1, 3):
        path = f"/truck-requests/{(await create_request()).id}/assignments"
        pairings = [await create_pairing() for _ in range(truck_count)]
        query_counts.add(await count_queries(dispatcher, path, {"assignments": pairings}))
    assert len(query_counts) == 1


async def test_closing_a_project_with_more_requests_adds_no_query(
    manager, job, create_request, assign, count_queries
):
    path = f"/projects/{job.project.id}"
    await manager.post(f"{path}/close")
    query_counts = set()
    for request_count in (2, 4):
        await manager.post(f"{path}/reopen")
        for _ in range(request_count):
            (await assign(await create_request())).raise_for_status()
        query_counts.add(await count_queries(manager, f"{path}/close"))
    assert len(query_counts) == 1
