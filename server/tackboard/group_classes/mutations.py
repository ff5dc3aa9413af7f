"""The mutations of `POST /sync` that change group classes."""

from typing import Literal

from tackboard.group_classes.schemas import (
    CreateGroupClassesPayload,
    JoinWaitlistPayload,
    LeaveWaitlistPayload,
    UpdateGroupClassesPayload,
)
from tackboard.sync.base_mutation import BaseMutation


class CreateGroupClassesMutation(BaseMutation):
    type: Literal["createGroupClasses"]
    payload: CreateGroupClassesPayload


class UpdateGroupClassesMutation(BaseMutation):
    type: Literal["updateGroupClasses"]
    payload: UpdateGroupClassesPayload


class JoinWaitlistMutation(BaseMutation):
    type: Literal["joinWaitlist"]
    payload: JoinWaitlistPayload


class LeaveWaitlistMutation(BaseMutation):
    type: Literal["leaveWaitlist"]
    payload: LeaveWaitlistPayload


GroupClassMutation = (
    CreateGroupClassesMutation
    | UpdateGroupClassesMutation
    | JoinWaitlistMutation
    | LeaveWaitlistMutation
)
