from tests.support.factories import DEVICE_ID, OTHER_DEVICE_ID
from tests.support.rows import insert_confirmation, insert_report, select_values


async def test_deletes_everything_of_the_device_and_nothing_else(client, database):
    for device_id in (DEVICE_ID, OTHER_DEVICE_ID):
        insert_report(database, device_id=device_id, state="resolved")
        insert_confirmation(database, device_id=device_id)

    response = await client.delete(f"/devices/{DEVICE_ID}")

    assert response.status_code == 204
    assert select_values(database, "SELECT device_id FROM reports") == [OTHER_DEVICE_ID]
    assert select_values(database, "SELECT device_id FROM confirmations") == [OTHER_DEVICE_ID]


async def test_succeeds_for_a_device_without_data(client):
    assert (await client.delete(f"/devices/{DEVICE_ID}")).status_code == 204
