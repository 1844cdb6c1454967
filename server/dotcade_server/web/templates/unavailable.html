{% extends "base.html" %}
{% from "components.html" import state_view %}

{% block title %}Unavailable{% endblock %}

{% block content %}
{{ state_view("PAUSED", "The gallery can’t be loaded", "The problem is on our side. Try again in a few minutes.", "Try again", "") }}
{% endblock %}
