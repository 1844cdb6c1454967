import time

import jwt
import pytest

from tests.support.actions import (
    PASSWORD,
    add_comment,
    add_like,
    build_auth_header,
    get_error,
    get_invalid_fields,
    get_item,
    list_titles,
    log_in,
    put_program,
    register_account,
    run_concurrently,
)
from tests.support.builders import TOKEN_SECRET


def change_password(client, current_password=PASSWORD):
    return client.put("/me/password", json={"currentPassword": current_password, "newPassword": "new password"})


def delete_account(client, password=PASSWORD):
    return client.request("DELETE", "/me", json={"password": password})


def read_claims(response):
    return jwt.decode(response.json()["token"], options={"verify_signature": False})


def test_registration_returns_a_token_for_the_new_profile(anonymous):
    session = register_account(anonymous, "new_user").json()

    response = anonymous.get("/me", headers=build_auth_header(session["token"]))

    assert response.json() == {"userId": session["profile"]["userId"], "handle": "new_user"}


def test_token_carries_the_user_id_and_a_90_day_expiry(anonymous):
    response = register_account(anonymous)

    claims = read_claims(response)

    assert claims["sub"] == response.json()["profile"]["userId"]
    assert claims["exp"] == pytest.approx(time.time() + 90 * 24 * 3600, abs=600)


@pytest.mark.parametrize("handle", ["ab", "a" * 21, "two words", "café", "a-b-c", "   "])
def test_registration_rejects_an_invalid_handle(anonymous, handle):
    assert get_invalid_fields(register_account(anonymous, handle)) == ["handle"]


def test_registration_rejects_a_short_password_without_echoing_it(anonymous):
    response = register_account(anonymous, password="hunter2")

    assert get_invalid_fields(response) == ["password"]
    assert "hunter2" not in response.text


def test_handle_is_taken_regardless_of_case_and_spaces(owner, anonymous):
    assert get_error(register_account(anonymous, " OWNER ")) == (409, "handle_taken")


def test_one_of_many_concurrent_registrations_gets_the_handle(anonymous):
    responses = run_concurrently(register_account, [anonymous] * 10)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9


def test_login_ignores_case_and_spaces_in_the_handle(owner, anonymous):
    assert log_in(anonymous, " Owner ").json()["profile"]["handle"] == "owner"


@pytest.mark.parametrize(("handle", "password"), [("owner", "wrong password"), ("nobody", PASSWORD), ("?", "")])
def test_login_rejects_wrong_credentials(owner, anonymous, handle, password):
    assert get_error(log_in(anonymous, handle, password)) == (401, "invalid_credentials")


def test_passwords_that_differ_after_byte_72_are_distinct(anonymous):
    register_account(anonymous, password="x" * 72 + "a")

    assert log_in(anonymous, password="x" * 72 + "b").status_code == 401


def test_logout_revokes_the_token(owner):
    owner.post("/auth/logout")

    assert get_error(owner.get("/me")) == (401, "unauthorized")


def test_logout_keeps_other_devices_signed_in(owner, anonymous):
    other_token = log_in(anonymous).json()["token"]

    anonymous.post("/auth/logout", headers=build_auth_header(other_token))

    assert owner.get("/me").status_code == 200


def test_expired_token_is_rejected(anonymous):
    token = jwt.encode(read_claims(register_account(anonymous)) | {"exp": 1}, jwt.Key.load(TOKEN_SECRET, "HS256"))

    assert anonymous.get("/me", headers=build_auth_header(token)).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_rejected(anonymous, key, algorithm):
    token = jwt.encode(read_claims(register_account(anonymous)), key, algorithm)

    assert anonymous.get("/me", headers=build_auth_header(token)).status_code == 401


def test_password_change_replaces_the_password(owner, anonymous):
    change_password(owner)

    assert log_in(anonymous, password=PASSWORD).status_code == 401
    assert log_in(anonymous, password="new password").status_code == 200


def test_password_change_signs_out_only_the_other_devices(owner, anonymous):
    other_token = log_in(anonymous).json()["token"]

    change_password(owner)

    assert anonymous.get("/me", headers=build_auth_header(other_token)).status_code == 401
    assert owner.get("/me").status_code == 200


@pytest.mark.parametrize("send_request", [change_password, delete_account])
def test_wrong_confirmation_password_changes_nothing(owner, send_request):
    response = send_request(owner, "wrong password")

    assert get_error(response) == (403, "wrong_password")
    assert log_in(owner).status_code == 200


def test_account_deletion_revokes_access(owner):
    delete_account(owner)

    assert owner.get("/me").status_code == 401
    assert log_in(owner).status_code == 401


def test_account_deletion_removes_its_items(owner, item, anonymous):
    delete_account(owner)

    assert list_titles(anonymous) == []


def test_account_deletion_removes_its_likes_and_comments(owner, other_user, item):
    add_like(owner, item)
    add_like(other_user, item)
    add_comment(other_user, item)

    delete_account(other_user)

    detail = get_item(owner, item)
    assert (detail["likes"], detail["commentCount"]) == (1, 0)


def test_account_deletion_removes_its_synced_programs(owner, repositories):
    account = repositories.accounts.find_account("owner")
    put_program(owner)

    delete_account(owner)

    assert repositories.sync.list_change_sizes(account.id, since=0, limit=1) == []
