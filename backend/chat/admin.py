from django.contrib import admin

from chat.models import Room
from posts.admin import TopicAdmin

admin.site.register(Room, TopicAdmin)
