{% extends "base.html" %}
{% from "components.html" import state_view %}

{% block title %}Not found{% endblock %}

{% block content %}
{{ state_view("NOT FOUND", "There’s nothing here", "It may have been removed, or the link may be incomplete.", "Browse the gallery", "/") }}
{% endblock %}
