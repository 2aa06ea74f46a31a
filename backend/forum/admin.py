from django.contrib import admin

from forum.models import Category
from posts.admin import TopicAdmin

admin.site.register(Category, TopicAdmin)
