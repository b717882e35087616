import pytest

PROFILE = {"goal": "ielts", "translationLang": "ar", "examDate": "2030-05-01", "targetScore": 7.5}


def test_profile_is_saved(create_client):
    client = create_client(goal=None)

    client.put("/profile", json=PROFILE)

    assert client.get("/profile").json.items() >= PROFILE.items()


def test_learner_cannot_set_the_editor_flag(create_client):
    client = create_client()

    response = client.put("/profile", json=PROFILE | {"isEditor": True})

    assert response.status_code == 422
    assert not client.user.is_editor


@pytest.mark.parametrize(
    ("goal", "target_score"),
    [("ielts", 9.5), ("ielts", 6.25), ("toefl", 121), ("gre", 170), ("visa", 7)],
)
def test_target_score_must_be_on_the_scale_of_the_goal(create_client, goal, target_score):
    body = PROFILE | {"goal": goal, "targetScore": target_score}

    response = create_client().put("/profile", json=body)

    assert [error["path"] for error in response.json["fieldErrors"]] == ["targetScore"]
